import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { View } from 'react-native';
import licenses from '../../assets/licenses.json';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import Typography from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';
import { version } from '../../package.json';
import LicenseSheet, { type License } from './LicenseSheet';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';
import { ABOUT_SECTIONS } from './aboutSections';

const MAX_NAMED_PACKAGE_COUNT = 3;

function describePackages({ packages }: License): string {
  return packages.length > MAX_NAMED_PACKAGE_COUNT
    ? `${packages.length} packages`
    : packages.map(({ name }) => name).join(', ');
}

export default function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <Screen>
      <TopBar title="About" onBack={navigation.goBack} />
      <ScrollContent>
        <View>
          <Typography variant="hero">Ferrule</Typography>
          <Typography>Paint the same scheme again, months later.</Typography>
          <Typography variant="detail">Version {version}</Typography>
        </View>
        {ABOUT_SECTIONS.map(({ title, paragraphs }) => (
          <SettingsGroup key={title} title={title}>
            <View className="gap-3 py-3">
              {paragraphs.map(paragraph => (
                <Typography key={paragraph}>{paragraph}</Typography>
              ))}
            </View>
          </SettingsGroup>
        ))}
        <SettingsGroup title="Third-party licenses">
          {licenses.map((license, index) => (
            <SettingsRow
              key={index}
              icon={FileText}
              title={license.license}
              subtitle={describePackages(license)}
              hasDivider={index < licenses.length - 1}
              onPress={() => setOpenLicense(license)}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
      {openLicense && <LicenseSheet license={openLicense} onClose={() => setOpenLicense(null)} />}
    </Screen>
  );
}
