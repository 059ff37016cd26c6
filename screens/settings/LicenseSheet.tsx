import { View } from 'react-native';
import type licenses from '../../assets/licenses.json';
import ScrollContent from '../../components/ScrollContent';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import { joinDetails } from '../../domain/text';

export type License = (typeof licenses)[number];

interface Props {
  license: License;
  onClose: () => void;
}

export default function LicenseSheet({ license: { license, text, packages }, onClose }: Props) {
  return (
    <Sheet title={license} onClose={onClose}>
      <ScrollContent>
        {text.split('\n\n').map((paragraph, index) => (
          <Typography key={index} variant="detail" color="body">
            {paragraph}
          </Typography>
        ))}
        <Typography role="heading" variant="overline">
          Applies to
        </Typography>
        {packages.map(({ name, version, copyright }) => (
          <View key={name}>
            <Typography variant="smallLabel">{joinDetails(name, version)}</Typography>
            {copyright ? <Typography variant="detail">{copyright}</Typography> : null}
          </View>
        ))}
      </ScrollContent>
    </Sheet>
  );
}
