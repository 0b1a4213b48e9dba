import type {Core} from '@/model/core';
import type {Box} from '@/model/map/box';
import {Chore} from '@/model/map/Chore';
import type {Channel} from '@/model/map/colourChannels';
import {ColourRange} from '@/model/map/ColourRange';
import {Extent} from '@/model/map/Extent';
import {project} from '@/model/map/mercator';
import {PointCloud} from '@/model/map/PointCloud';
import type {ValueRange} from '@/model/map/shades';

/** The first `count` points of a cloud, which may since have grown. */
export type Plot = {
  channel: Channel;
  cloud: PointCloud;
  count: number;
  range: ValueRange;
  box: Box;
};

/** `loadedPercent` is there only until the stored points have first been read. */
type FeedState = {plot?: Plot; loadedPercent?: number};

/** The logger's writes wait behind a page, and its ticks behind the work on one. */
export const PAGE_ROWS = 2000;
const REFRESH_MS = 1000;

const emptyTrack = (channel: Channel) => ({
  channel,
  readSeq: 0,
  cloud: new PointCloud(),
  colours: new ColourRange(),
  extent: new Extent(),
});
type Track = ReturnType<typeof emptyTrack>;

/** When woken, reads a job's new points on the first of `channels` that has any. */
export class PointFeed extends Chore<FeedState> {
  private readonly tracks: Track[] = [];

  constructor(
    private readonly core: Pick<Core, 'readings' | 'clock'>,
    private readonly jobId: string,
    readonly channels: Channel[],
  ) {
    super({loadedPercent: 0});
  }

  protected async step() {
    const plot = await this.readPlot();
    if (this.stopped) return;
    this.publish({plot, loadedPercent: undefined});
    await this.core.clock.delay(REFRESH_MS);
  }

  private async readPlot(): Promise<Plot | undefined> {
    const lastSeq = await this.core.readings.lastSeq(this.jobId);
    for (const [index, channel] of this.channels.entries()) {
      const track = (this.tracks[index] ??= emptyTrack(channel));
      while (track.readSeq < lastSeq && !this.stopped) {
        await this.readPage(track, lastSeq);
      }
      const range = track.colours.at(this.core.clock.monotonic());
      if (range) {
        // The fallbacks will never be needed again.
        this.tracks.length = index + 1;
        const {cloud, extent} = track;
        return {channel, cloud, count: cloud.count, range, box: extent.box!};
      }
    }
  }

  private async readPage(track: Track, lastSeq: number) {
    const {readings, clock} = this.core;
    const {channel, readSeq, cloud, colours, extent} = track;
    const toSeq = Math.min(readSeq + PAGE_ROWS, lastSeq);
    const rows = await readings.points(
      this.jobId,
      channel.column,
      readSeq,
      toSeq,
    );
    // Indexed, because destructuring runs an iterator for each row on Hermes.
    rows.forEach(row => {
      const place = project(row[1], row[2]);
      cloud.add(place, row[3]);
      colours.add(row[3]);
      extent.add(place);
    });
    track.readSeq = toSeq;
    if (toSeq === lastSeq) return;

    const shown = this.read().loadedPercent;
    const loadedPercent = 5 * Math.floor((20 * toSeq) / lastSeq);
    if (shown !== undefined && shown !== loadedPercent)
      this.publish({loadedPercent});
    await clock.delay(0);
  }
}
