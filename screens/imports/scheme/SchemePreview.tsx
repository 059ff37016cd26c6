import { useMemo, useState } from 'react';
import VirtualList from '../../../components/VirtualList';
import { type Bottle, type Paint, getPaintKey } from '../../../domain/bottle';
import {
  type PaintLinks,
  type SharedScheme,
  isUsedAsIngredient,
  listSchemePaints,
} from '../../../domain/imports/sharedScheme';
import PaintChooserSheet from '../../paints/chooser/PaintChooserSheet';
import NearestBottles from './NearestBottles';
import PaintLinkRow from './PaintLinkRow';
import SchemeSummary from './SchemeSummary';

interface Props {
  scheme: SharedScheme;
  links: PaintLinks;
  onChangeLinks: (links: PaintLinks) => void;
}

export default function SchemePreview({ scheme, links, onChangeLinks }: Props) {
  const paints = useMemo(() => listSchemePaints(scheme), [scheme]);
  const [proposedLinks] = useState(links);
  const [openPaint, setOpenPaint] = useState<Paint | null>(null);

  function linkPaint(paint: Paint, bottle: Bottle) {
    onChangeLinks(new Map(links).set(getPaintKey(paint), bottle));
    setOpenPaint(null);
  }

  function removeSubstitute(paint: Paint) {
    const paintKey = getPaintKey(paint);
    const proposedBottle = proposedLinks.get(paintKey);
    // A paint that is in the inventory cannot be added again, so it returns to its own bottle.
    if (proposedBottle && getPaintKey(proposedBottle) === paintKey) {
      linkPaint(paint, proposedBottle);
    } else {
      onChangeLinks(new Map([...links].filter(([key]) => key !== paintKey)));
    }
  }

  return (
    <>
      <VirtualList
        data={paints}
        extraData={links}
        keyExtractor={getPaintKey}
        ListHeaderComponent={
          <SchemeSummary scheme={scheme} links={links} paintCount={paints.length} />
        }
        renderItem={({ item }) => (
          <PaintLinkRow
            paint={item}
            bottle={links.get(getPaintKey(item))}
            onChooseSubstitute={() => setOpenPaint(item)}
            onRemoveSubstitute={() => removeSubstitute(item)}
          />
        )}
      />
      {openPaint && (
        <PaintChooserSheet
          title={`Instead of ${openPaint.name}`}
          purpose={isUsedAsIngredient(scheme, openPaint) ? 'paint' : 'additive'}
          renderHeader={query =>
            query === '' && (
              <NearestBottles paint={openPaint} onChoose={bottle => linkPaint(openPaint, bottle)} />
            )
          }
          onChoose={bottle => linkPaint(openPaint, bottle)}
          onClose={() => setOpenPaint(null)}
        />
      )}
    </>
  );
}
