import sharp from 'sharp';

const ROTATED_A_QUARTER = 6;

export const CAMERA = 'Marker Camera';

/** A JPEG as a phone saves it: on its side, with the camera and the place in its metadata. */
export const photo = ({ width = 60, height = 40 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'seagreen' } })
    .withMetadata({ orientation: ROTATED_A_QUARTER })
    .withExifMerge({
      IFD0: { Make: CAMERA },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 14/1 0/1' },
    })
    .jpeg()
    .toBuffer();
