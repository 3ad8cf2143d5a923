import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';

const SECTIONS = [
  {
    icon: 'eye-off',
    title: 'No account, ads or tracking',
    text: 'Rimrock has no server of its own and collects nothing about you.',
  },
  {
    icon: 'phone-portrait',
    title: 'Your herd stays on this phone',
    text: 'Rimrock never sends your records, photos or calculator entries anywhere, and keeps them out of iCloud and Google backups. They leave only in a file you share, or if you copy this Android phone straight to a new one. What you delete stays in this phone’s recent snapshots until newer ones replace them.',
  },
  {
    icon: 'globe',
    title: 'What the data sources see',
    text: 'Your phone asks each source directly, so each sees your internet address and which report you asked for. The National Weather Service gets your ranch’s coordinates, and your current ones if you allow location, rounded to about half a mile. The range sources get the county you look at.',
  },
  {
    icon: 'archive',
    title: 'A backup is up to you',
    text: 'If this phone is lost or Rimrock is removed, your backup file is the only other copy. It is not encrypted, so keep it somewhere you trust.',
  },
];

export default function PrivacyScreen() {
  return (
    <Screen>
      {SECTIONS.map(({ icon, title, text }) => (
        <Card key={title}>
          <Row gap={spacing.md}>
            <IconCircle name={icon} />
            <AppText variant="title" role="heading" aria-level={2}>
              {title}
            </AppText>
          </Row>
          <AppText>{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
