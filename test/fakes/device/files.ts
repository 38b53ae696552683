import type { FileReply, FileRequest, Files } from '../../../mobile/src/device';

type Reply = FileReply & { body?: Buffer };

/** Answers a request for `content` as the media route does. */
export function rangeReply(content: Buffer, { headers }: Pick<FileRequest, 'headers'>): Reply {
  const [, first, last] = /^bytes=(\d+)-(\d+)$/.exec(headers.Range ?? '') ?? [];
  if (!first) return { status: 200, headers: {}, body: content };
  const start = Number(first);
  if (start >= content.length) return { status: 416, headers: {} };
  const body = content.subarray(start, Number(last) + 1);
  const range = `bytes ${start}-${start + body.length - 1}/${content.length}`;
  return { status: 206, headers: { 'content-range': range }, body };
}

export class FakeFiles implements Files {
  readonly disk = new Map<string, Buffer>();
  readonly requests: FileRequest[] = [];
  readonly opened: string[] = [];
  capacity = Infinity;
  hasViewer = true;
  /** The pretend server. Throw for a dropped connection. */
  respond = (_request: FileRequest): Reply | Promise<Reply> => ({ status: 404, headers: {} });

  async fetch(request: FileRequest) {
    this.requests.push(request);
    const { body, ...reply } = await new Promise<Reply>((resolve, reject) => {
      if (request.signal.aborted) throw new Error('Aborted');
      request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      Promise.resolve(this.respond(request)).then(resolve, reject);
    });
    this.disk.delete(request.path);
    if (body) this.extend(request.path, body);
    return reply;
  }

  async size(path: string) {
    return this.disk.get(path)?.length ?? null;
  }

  async readBase64(path: string, position: number, length: number) {
    return this.read(path).toString('base64', position, position + length);
  }

  async append(source: string, target: string) {
    this.extend(target, this.read(source));
  }

  async move(source: string, target: string) {
    this.disk.set(target, this.read(source));
    this.disk.delete(source);
  }

  async remove(path: string) {
    this.disk.delete(path);
  }

  async list() {
    return [...this.disk.keys()];
  }

  async freeBytes() {
    return this.room();
  }

  async openInAnotherApp(path: string) {
    this.read(path);
    if (this.hasViewer) this.opened.push(path);
    return this.hasViewer;
  }

  private room() {
    return Math.max(0, this.capacity - [...this.disk.values()].reduce((sum, file) => sum + file.length, 0));
  }

  private read(path: string) {
    const content = this.disk.get(path);
    if (!content) throw new Error(`No such file: ${path}`);
    return content;
  }

  /** Like a real disk, it keeps the bytes that fitted. */
  private extend(path: string, content: Buffer) {
    const fitted = content.subarray(0, this.room());
    this.disk.set(path, Buffer.concat([this.disk.get(path) ?? Buffer.alloc(0), fitted]));
    if (fitted.length < content.length) throw new Error('No space left on device');
  }
}
