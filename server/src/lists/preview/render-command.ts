// Reads a serialized PreviewContent from standard input and writes its JPEG to standard output.
import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';
import { renderPreview, type PreviewContent } from './render-preview.ts';

const content = deserialize(await buffer(process.stdin)) as PreviewContent;
process.stdout.write(await renderPreview(content));
