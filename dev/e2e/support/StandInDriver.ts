import { expect } from '@playwright/test';
import { decodeEscPos } from '../../decodeEscPos';

/** Reads and sets the state of the preview's push, printer and map stand-ins. */
export class StandInDriver {
  constructor(private page) {}

  setState(name, state) {
    return this.page.evaluate(
      ([key, values]) => window.standIns[key].setState(values),
      [name, state],
    );
  }

  listNotifications() {
    return this.page.evaluate(() => window.standIns.push.getState().notifications);
  }

  /** Resolves when an audio element has started to play. */
  waitForSound() {
    return this.page.evaluate(() => {
      const { play } = HTMLMediaElement.prototype;
      return new Promise((resolve) => {
        HTMLMediaElement.prototype.play = function () {
          return play.call(this).then(() => resolve(this.src));
        };
      });
    });
  }

  /** Rebuilds the first printed label from the bytes that the printer received. */
  async waitForPrintout() {
    const readBytes = () =>
      this.page.evaluate(() => window.standIns.printer.getState().printouts[0]?.bytes);
    await expect.poll(readBytes).toBeDefined();
    return decodeEscPos(await readBytes());
  }
}
