import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

export interface PdfViewProps {
  /** A file on this device. */
  uri: string;
  /** The colour behind the pages. */
  ground: string;
  onError: () => void;
}

export function PdfView({ uri, ground, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      // The library's default accepts any certificate.
      trustAllCerts={false}
      fitPolicy={0}
      spacing={12}
      maxScale={4}
      onError={onError}
      style={{ flex: 1, backgroundColor: ground }}
    />
  );
}
