// Built from mobile/reader when a bundler starts, so a fresh clone does not have it yet.
declare module '*/reader/generated/page.json' {
  const page: { html: string };
  export default page;
}
