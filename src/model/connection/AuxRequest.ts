/** Any other byte, a line ending included, drops a DualEM into its menu. */
export const AUX_COMMAND = Uint8Array.of(0x25);

const READINGS_WITHOUT_AUX = 3;

/** Decides when a DualEM should be asked for `$PDLMA`: once, and only over a line known to be clean. */
export class AuxRequest {
  private readings = 0;
  private asked = false;

  /** True when the command should be sent now. */
  soundReading() {
    if (this.asked || ++this.readings < READINGS_WITHOUT_AUX) return false;
    return (this.asked = true);
  }

  /** A sensor that has answered may be asked again, since a power cut makes it forget. */
  soundAux() {
    this.readings = 0;
    this.asked = false;
  }

  /** What was damaged or cut off may have been a `$PDLMA`. */
  interrupted() {
    this.readings = 0;
  }
}
