/** A Monday. */
const START_TIME = '2027-01-11T12:00:00Z';

export class FakeClock {
  constructor() {
    this.reset();
  }

  reset() {
    this.setTime(START_TIME);
  }

  getNow() {
    return this.now;
  }

  setTime(isoTime) {
    this.now = new Date(isoTime);
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    this.now = new Date(this.now.getTime() + (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000);
  }
}
