import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export function createFile(content: string | Uint8Array, name = 'list') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    readBytes: async (byteCount: number) => bytes.subarray(0, byteCount),
    releaseFile: () => {},
  };
}

export interface MalEntry {
  id?: number;
  title: string;
  status?: string;
  chapter?: number | string;
  chapterCount?: number;
  score?: number;
  comments?: string;
  startDate?: string;
  finishDate?: string;
  extraXml?: string;
}

export function buildMalXml(entries: readonly MalEntry[]): string {
  const elements = entries.map(
    (entry, index) => `<manga>
  <manga_mangadb_id>${entry.id ?? index + 1}</manga_mangadb_id>
  <manga_title><![CDATA[${entry.title}]]></manga_title>
  <manga_volumes>0</manga_volumes>
  <manga_chapters>${entry.chapterCount ?? 0}</manga_chapters>
  <my_read_volumes>0</my_read_volumes>
  <my_read_chapters>${entry.chapter ?? 0}</my_read_chapters>
  <my_start_date>${entry.startDate ?? '0000-00-00'}</my_start_date>
  <my_finish_date>${entry.finishDate ?? '0000-00-00'}</my_finish_date>
  <my_score>${entry.score ?? 0}</my_score>
  <my_storage></my_storage>
  <my_status>${entry.status ?? 'Reading'}</my_status>
  <my_comments><![CDATA[${entry.comments ?? ''}]]></my_comments>
  <my_tags><![CDATA[]]></my_tags>${entry.extraXml ?? ''}
</manga>`,
  );
  return `<?xml version="1.0" encoding="UTF-8" ?>
<myanimelist>
<myinfo><user_export_type>2</user_export_type></myinfo>
${elements.join('\n')}
</myanimelist>`;
}

export function buildAniListJson(entries: readonly object[], listName = 'Reading'): string {
  return JSON.stringify({
    data: { MediaListCollection: { lists: [{ name: listName, entries }] } },
  });
}

type ProtobufValue = string | number | boolean | Float32Array | ProtobufMessage;
/** Field number to value; an array is a repeated field. */
interface ProtobufMessage {
  [field: number]: ProtobufValue | ProtobufValue[];
}

export function createFloat(value: number): Float32Array {
  return Float32Array.of(value);
}

function writeFields(message: ProtobufMessage, writer: PbfWriter): void {
  for (const field of Object.keys(message).map(Number)) {
    for (const value of [message[field] ?? []].flat()) {
      if (typeof value === 'string') writer.writeStringField(field, value);
      else if (value instanceof Float32Array) writer.writeFloatField(field, value[0] ?? 0);
      else if (typeof value === 'object') writer.writeMessage(field, writeFields, value);
      else writer.writeVarintField(field, Number(value));
    }
  }
}

export function encodeProtobuf(message: ProtobufMessage): Uint8Array {
  const writer = new PbfWriter();
  writeFields(message, writer);
  return writer.finish();
}

export function buildMihonBackup(root: ProtobufMessage): Uint8Array {
  return gzipSync(encodeProtobuf(root));
}
