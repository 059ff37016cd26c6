import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import Button from '../../components/Button';
import QueryContent from '../../components/QueryContent';
import Typography from '../../components/Typography';
import { useFeedback } from '../../contexts/FeedbackContext';
import type { Paint } from '../../domain/bottle';
import { CATALOG_CAVEAT } from '../../domain/catalog/catalog';
import { findCatalogSubstitutes } from '../../domain/substitutes';
import { useAddPaints, useCatalogResultsQuery } from '../../hooks/useCatalog';
import SubstituteList from './SubstituteList';
import SubstituteRow from './SubstituteRow';

interface Props {
  original: Paint;
}

export default function CatalogSubstitutes({ original }: Props) {
  const catalogQuery = useCatalogResultsQuery('');
  const addPaints = useAddPaints();
  const { showToast } = useFeedback();
  const { data } = catalogQuery;
  const substitutes = useMemo(
    () => (data ? findCatalogSubstitutes(original, data.paints, data.inventory) : []),
    [data, original],
  );

  function addToWishlist(paint: Paint) {
    addPaints.run(
      { paints: [paint], status: 'wishlist' },
      { onSuccess: () => showToast({ message: `${paint.name} is on your wishlist.` }) },
    );
  }

  return (
    <QueryContent query={catalogQuery}>
      {({ inventory }) => (
        <>
          <SubstituteList
            original={original}
            substitutes={substitutes}
            sourceLabel="from other brands"
            renderRow={({ paint, distance }) => {
              const status = inventory.get(paint.paintKey)?.status;
              return (
                <SubstituteRow
                  key={paint.paintKey}
                  paint={paint}
                  distance={distance}
                  status={status}
                >
                  {!status && (
                    <Button
                      label="Wishlist"
                      accessibleName={`Add ${paint.brand} ${paint.name} to wishlist`}
                      icon={Plus}
                      variant="text"
                      onPress={() => addToWishlist(paint)}
                    />
                  )}
                </SubstituteRow>
              );
            }}
          />
          <Typography variant="detail">{CATALOG_CAVEAT}</Typography>
        </>
      )}
    </QueryContent>
  );
}
