import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { LoadingView } from '@/components/common/StateViews';
import { t } from '@/locales';
import type { PdfViewProps } from './PdfView';

async function open(uri: string): Promise<PDFDocumentProxy> {
  // PDF.js is large, so it is a bundle of its own that only the reader fetches.
  const { getDocument } = await import('./pdfjs.web');
  const data = await (await fetch(uri)).arrayBuffer();
  return getDocument({ data, isEvalSupported: false, disableFontFace: true }).promise;
}

async function draw(
  pdf: PDFDocumentProxy,
  number: number,
  width: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const pixels = width * Math.max(2, window.devicePixelRatio);
  const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  Object.assign(canvas.style, { display: 'block', width: '100%' });
  const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
  await page.render({ canvasContext, viewport }).promise;
  // A canvas's own text is what a screen reader says in its place.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
    .join('');
  return canvas;
}

interface PageProps {
  pdf: PDFDocumentProxy;
  number: number;
  onError: () => void;
}

/** Holds a picture only while it is on screen, since a family record can have hundreds of pages. */
function Page({ pdf, number, onError }: PageProps): ReactElement {
  const paper = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const element = paper.current as HTMLDivElement;
    let wanted = false;
    const observer = new IntersectionObserver((changes) => {
      wanted = changes.at(-1)?.isIntersecting ?? false;
      if (!wanted) return element.replaceChildren();
      draw(pdf, number, element.clientWidth).then(
        (canvas) => wanted && element.replaceChildren(canvas),
        () => wanted && onError(),
      );
    });
    observer.observe(element);
    return () => {
      wanted = false;
      observer.disconnect();
    };
  }, [pdf, number, onError]);
  return (
    <div
      ref={paper}
      role="group"
      aria-label={t('reports.reader.page', { page: number, pages: pdf.numPages })}
      style={{
        aspectRatio: '210 / 297',
        maxWidth: 820,
        margin: '0 auto 12px',
        background: 'white',
      }}
    />
  );
}

export function PdfView({ uri, ground, onError }: PdfViewProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  useEffect(() => {
    const opening = open(uri);
    opening.then(setPdf, onError);
    return () => void opening.then((opened) => opened.destroy()).catch(() => undefined);
  }, [uri, onError]);

  if (!pdf) return <LoadingView message={t('reports.reader.opening')} />;
  return (
    <div
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto', padding: 12, background: ground }}
    >
      {Array.from({ length: pdf.numPages }, (_, at) => (
        <Page key={at} pdf={pdf} number={at + 1} onError={onError} />
      ))}
    </div>
  );
}
