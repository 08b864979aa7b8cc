import { local } from '../../dev/stack/local';

export const WIDGET_BUDGET = { loader: 1500, all: 15_000 };

/** The bytes that the ingest function sends to a browser that accepts gzip. */
export async function servedWidgetSize(workspaceCode: string): Promise<typeof WIDGET_BUDGET> {
  async function sizeOf(file: string): Promise<number> {
    const response = await fetch(`${local.functionsUrl}/ingest/${workspaceCode}/web/${file}`);
    await response.arrayBuffer();
    const size = Number(response.headers.get('Content-Length'));
    if (!response.ok || !size || response.headers.get('Content-Encoding') !== 'gzip') {
      throw new Error(`${file} was not served compressed (${response.status})`);
    }
    return size;
  }
  const loader = await sizeOf('widget.js');
  return { loader, all: loader + (await sizeOf('panel.js')) };
}
