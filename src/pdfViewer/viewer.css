@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  color-scheme: only light;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  /* zoom.ts handles pinches, so that pages are redrawn sharp at the new scale. */
  touch-action: pan-x pan-y;
}

/* Lets the last page scroll clear of the app's floating page controls. */
#container .pdfViewer {
  padding-bottom: 64px;
}
