import { writeFile } from 'node:fs/promises';

/** Streams `url` to `file`. `fetch` rejects a body that ends before its Content-Length. */
export async function downloadExtract(
  url: string,
  file: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  async function* fetchChunks(): AsyncGenerator<Uint8Array> {
    const response = await fetch(url);
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const totalBytes = Number(response.headers.get('content-length'));
    let receivedBytes = 0;
    for await (const chunk of response.body) {
      yield chunk;
      receivedBytes += chunk.length;
      if (totalBytes > 0) onProgress(receivedBytes / totalBytes);
    }
  }

  await writeFile(file, fetchChunks()).catch((cause: unknown) => {
    throw new Error(`Cannot download ${url}`, { cause });
  });
}
