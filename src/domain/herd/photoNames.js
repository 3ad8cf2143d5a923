/** True for a plain JPEG file name. A name from a backup must not reach outside the photo directory. */
export function isPhotoFileName(fileName) {
  return /^[\w-]+(\.thumb)?\.jpg$/.test(fileName);
}

export function getThumbnailName(photoName) {
  return photoName.replace(/\.jpg$/, '.thumb.jpg');
}

/** Returns the names of the photo and thumbnail files that `animal` refers to. */
export function listPhotoFileNames({ photoUri }) {
  return photoUri ? [photoUri, getThumbnailName(photoUri)] : [];
}
