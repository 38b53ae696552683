import { AnnotationEditorType, AnnotationMode, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  EventBus,
  LinkTarget,
  PDFLinkService,
  PDFViewer,
  RenderingStates,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { tell } from './bridge';
import { type Point, watchPinch } from './pinch';

/** Times the scale at which a page fills the width. */
const MAX_ZOOM = 5;
/** 20 MB a page at most. pdf.js keeps the ten pages nearest the screen, and frees the rest. */
const MAX_CANVAS_PIXELS = 5 * 2 ** 20;
const REDRAW_DELAY_MS = 300;
/** pdf.js rounds a scale to two decimals. */
const SCALE_STEP = 0.01;

export interface Viewer {
  goTo(page: number): void;
  zoomBy(factor: number): void;
}

export function showDocument(container: HTMLDivElement, pdf: PDFDocumentProxy, firstPage: number): Viewer {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({
    eventBus,
    externalLinkTarget: LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    removePageBorders: true,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
  });
  let fittedScale = 1;
  let fittedWidth = 0;

  function fitWidth(): void {
    // A keyboard changes only the height, and a hidden screen has no width: neither resets the zoom.
    if (container.offsetWidth === fittedWidth || container.offsetWidth === 0) return;
    fittedWidth = container.offsetWidth;
    viewer.currentScaleValue = 'page-width';
    fittedScale = viewer.currentScale;
  }

  function zoomTo(scale: number, origin: Point): void {
    const allowed = Math.min(Math.max(scale, fittedScale), fittedScale * MAX_ZOOM);
    const scaleFactor = (Math.floor(allowed / SCALE_STEP) * SCALE_STEP) / viewer.currentScale;
    viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
  }

  function goTo(page: number): void {
    viewer.currentPageNumber = Math.min(page, pdf.numPages);
  }

  function report(): void {
    const page = viewer.currentPageNumber;
    const pageView = viewer.getPageView(page - 1);
    tell({
      type: 'view',
      page,
      pages: pdf.numPages,
      canZoomIn: viewer.currentScale < fittedScale * MAX_ZOOM - SCALE_STEP,
      canZoomOut: viewer.currentScale > fittedScale + SCALE_STEP,
      drawn: pageView.renderingState === RenderingStates.FINISHED,
    });
  }

  eventBus.on('pagesinit', () => {
    fitWidth();
    goTo(firstPage);
    for (const event of ['pagechanging', 'scalechanging', 'pagerendered']) eventBus.on(event, report);
    watchPinch(container, () => viewer.currentScale, zoomTo);
    new ResizeObserver(() => {
      fitWidth();
      viewer.update();
      report();
    }).observe(container);
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);

  return {
    goTo,
    zoomBy: (factor) => zoomTo(viewer.currentScale * factor, [container.clientWidth / 2, 0]),
  };
}
