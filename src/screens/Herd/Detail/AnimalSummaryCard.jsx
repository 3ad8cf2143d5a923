import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { describeAnimal } from '../../../domain/herd/animalText';
import { isActive, STATUS_LABELS } from '../../../domain/herd/records';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/formatDates';
import AnimalThumbnail from '../AnimalThumbnail';

const THUMBNAIL_SIZE = 96;
const MAX_LARGE_TAG_LENGTH = 7;

function EnlargeablePhoto({ animal }) {
  const { photos } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsOpen(true)}>
        <AnimalThumbnail animal={animal} size={THUMBNAIL_SIZE} />
      </Touchable>
      {isOpen ? (
        <Sheet title={animal.tag} onClose={() => setIsOpen(false)}>
          <Image
            aria-label={`Full photo of ${animal.tag}`}
            source={{ uri: photos.getFileUri(animal.photoUri) }}
            resizeMode="contain"
            style={styles.photo}
          />
        </Sheet>
      ) : null}
    </>
  );
}

export default function AnimalSummaryCard({ animal, today }) {
  const { tag, birthDate, photoUri, notes, status } = animal;
  const isLongTag = tag.length > MAX_LARGE_TAG_LENGTH;
  return (
    <Card gap={spacing.md}>
      <Row gap={spacing.lg} isWrapping>
        {photoUri ? (
          <EnlargeablePhoto animal={animal} />
        ) : (
          <AnimalThumbnail animal={animal} size={THUMBNAIL_SIZE} />
        )}
        <View style={[styles.text, isLongTag && styles.fullWidth]}>
          <Row isSpread isWrapping>
            <AppText variant={isLongTag ? 'heading' : 'figure'} style={styles.tag}>
              {tag}
            </AppText>
            {isActive(animal) ? null : <Badge label={STATUS_LABELS[status]} tone="neutral" />}
          </Row>
          <AppText>{describeAnimal(animal, today)}</AppText>
          <AppText variant="caption">
            {birthDate ? `Born ${formatDate(birthDate)}` : 'Date of birth unknown'}
          </AppText>
        </View>
      </Row>
      {notes ? (
        <>
          <Divider />
          <AppText selectable>{notes}</AppText>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  fullWidth: { flexBasis: '100%', marginTop: spacing.sm },
  tag: { maxWidth: '100%' },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.card, backgroundColor: colors.text },
});
