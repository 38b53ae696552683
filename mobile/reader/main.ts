import { listen, tell } from './bridge';
import { openDocument } from './document';
import { showDocument, type Viewer } from './viewer';

const container = document.body.appendChild(document.createElement('div'));
container.id = 'container';
container.tabIndex = 0;
container.appendChild(document.createElement('div')).className = 'pdfViewer';

let viewer: Viewer | undefined;

async function open(size: number, page: number): Promise<void> {
  try {
    // Once the worker has answered, the web view is known to run pdf.js (see scripts/buildReader.mts).
    const pdf = await openDocument(size).finally(() => (window.onerror = null));
    viewer = showDocument(container, pdf, page);
  } catch (error) {
    const locked = error instanceof Error && error.name === 'PasswordException';
    tell({ type: 'failed', reason: locked ? 'locked' : 'damaged' });
  }
}

listen((command) => {
  if (command.type === 'open') void open(command.size, command.page);
  else if (command.type === 'goTo') viewer?.goTo(command.page);
  else viewer?.zoomBy(command.factor);
});
tell({ type: 'ready' });
