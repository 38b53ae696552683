@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

body {
  margin: 0;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  scrollbar-width: none;
  touch-action: pan-x pan-y;
}

/* The app shows its own spinner. */
.pdfViewer .page.loadingIcon::after {
  display: none;
}
