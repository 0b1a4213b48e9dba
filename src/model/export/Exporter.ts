import {strToU8} from 'fflate';
import difference from 'lodash/difference';

import {captureJsonl} from '@/model/export/captureJsonl';
import {eventsCsv} from '@/model/export/eventsCsv';
import {
  DELIMITERS,
  EXPORT_FILES,
  JOURNAL_FILES,
  type Delimiter,
  type ExportFile,
  type ExportSource,
  type FileContent,
  type FileStore,
} from '@/model/export/exportTypes';
import {fileNameStem} from '@/model/export/fileName';
import {fullRateCsv} from '@/model/export/fullRateCsv';
import {jobJson} from '@/model/export/jobJson';
import {readingsCsv} from '@/model/export/readingsCsv';
import {samplesCsv} from '@/model/export/samplesCsv';
import {writeFile, zipped} from '@/model/export/writeFile';
import type {JobStore} from '@/model/job/jobTypes';
import type {JournalStore} from '@/model/recording/journalTypes';
import type {ReadingStore} from '@/model/recording/readingTypes';
import {Refusal} from '@/model/refusal';
import type {SampleStore} from '@/model/sample/sampleTypes';
import type {SettingsStore} from '@/model/settings/settingsTypes';

const CONTENT: Record<ExportFile, (source: ExportSource) => FileContent> = {
  'readings.csv': readingsCsv,
  'samples.csv': samplesCsv,
  'job.json': jobJson,
  'full-rate.csv': fullRateCsv,
  'events.csv': eventsCsv,
  'capture.jsonl': captureJsonl,
};

export type ExportRequest = {
  jobId: string;
  files: readonly ExportFile[];
  delimiter?: Delimiter;
  /** Aborting rejects the export with `export_cancelled`. */
  signal?: {aborted: boolean};
  onProgress?: (done: number) => void;
};

type ExporterParts = {
  jobs: JobStore;
  readings: ReadingStore;
  samples: SampleStore;
  journal: JournalStore;
  settings: SettingsStore;
  files: FileStore;
  appVersion: string;
};

/** Streams a job into files, a page at a time, while logging goes on. */
export class Exporter {
  constructor(private readonly parts: ExporterParts) {}

  async filesOf(jobId: string): Promise<readonly ExportFile[]> {
    const hasJournal = await this.parts.journal.snapshot(jobId);
    return hasJournal ? EXPORT_FILES : difference(EXPORT_FILES, JOURNAL_FILES);
  }

  /** One file in app storage, since a share sheet takes only one: several go into a zip. */
  async pack(request: ExportRequest) {
    const {files} = this.parts;
    const {job, contents} = await this.open(request);
    const stem = fileNameStem(job);
    const folder = files.exportFolder(job.id);
    const only = contents.length === 1 ? contents[0] : undefined;
    return only
      ? writeFile(files.create(folder, `${stem}_${only.name}`), only.chunks)
      : writeFile(files.create(folder, `${stem}.zip`), zipped(contents));
  }

  /** Separate files under their plain names. */
  async writeInto(folderUri: string, request: ExportRequest) {
    for (const {name, chunks} of (await this.open(request)).contents) {
      await writeFile(this.parts.files.create(folderUri, name), chunks);
    }
  }

  private async open(request: ExportRequest) {
    const {jobs} = this.parts;
    const {jobId, files, signal, onProgress} = request;
    const source = await this.sourceOf(request);

    async function* chunksOf(name: ExportFile, index: number) {
      for await (const {text, done} of CONTENT[name](source)) {
        if (signal?.aborted) throw new Refusal('export_cancelled');
        yield strToU8(text);
        onProgress?.((index + done) / files.length);
      }
      // A job deleted meanwhile would have given a short file that looks whole.
      await jobs.get(jobId);
    }
    const contents = files.map((name, index) => ({
      name,
      chunks: chunksOf(name, index),
    }));
    return {job: source.job, contents};
  }

  private async sourceOf({
    jobId,
    delimiter = 'comma',
  }: ExportRequest): Promise<ExportSource> {
    const {parts} = this;
    const {readings, samples, appVersion} = parts;
    const {minAccuracyM, factors} = parts.settings.current;
    // Queued together, so that no commit falls between them.
    const [job, journal, events, invalidCounts, lastSeq] = await Promise.all([
      parts.jobs.get(jobId),
      parts.journal.snapshot(jobId),
      parts.journal.events(jobId),
      readings.invalidCounts(jobId),
      readings.lastSeq(jobId),
    ]);
    return {
      job,
      journal,
      events,
      invalidCounts,
      lastSeq,
      readings,
      samples,
      minAccuracyM,
      factors: {...factors, ...journal?.checkpoint.factors},
      separator: DELIMITERS[delimiter],
      appVersion,
    };
  }
}
