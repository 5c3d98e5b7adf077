// Loading the worker's code into the page makes PDF.js use it there, with no script to fetch.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

export { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
