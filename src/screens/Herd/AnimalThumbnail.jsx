import { useState } from 'react';
import { Image } from 'react-native';
import { getThumbnailName } from '../../domain/herd/photoNames';
import { isActive } from '../../domain/herd/records';
import { useServices } from '../../hooks/useServices';
import EarTag from './EarTag';

/** The animal's photo, or its ear tag when it has none or the file is gone. */
export default function AnimalThumbnail({ animal, size = 52 }) {
  const { photos } = useServices();
  const [failedUri, setFailedUri] = useState(null);
  const uri = animal.photoUri && photos.getFileUri(getThumbnailName(animal.photoUri));

  if (!uri || uri === failedUri) return <EarTag tag={animal.tag} size={size} isMuted={!isActive(animal)} />;
  return (
    <Image
      aria-label={`Photo of ${animal.tag}`}
      source={{ uri }}
      onError={() => setFailedUri(uri)}
      style={{ width: size, height: size, borderRadius: size * 0.22 }}
    />
  );
}
