/**
 * A phone's text input, as ReactEditText.kt and RCTTextInputComponentView.mm have it: it runs on
 * its own thread, reports by events, and ignores a write that does not know its latest edit.
 */
export const nativeInput = {
  reset: () =>
    Object.assign(nativeInput, {
      text: '',
      from: 0,
      to: 0,
      eventCount: 0,
      events: [],
      writes: [],
      dropped: 0,
    }),

  /** As the clerk sees it. */
  shown() {
    return this.text.replace(/[\u200B\u2060]/g, '');
  },

  insert(inserted) {
    const {text, from, to} = this;
    this.text = text.slice(0, from) + inserted + text.slice(to);
    this.events.push(['change', {text: this.text, eventCount: ++this.eventCount}]);
    this.moveCaret(from + inserted.length);
  },

  moveCaret(at) {
    this.from = this.to = at;
  },

  press(key) {
    return key === '\n' ? this.events.push(['submitEditing', {text: this.text}]) : this.insert(key);
  },

  /** Like iOS, it does not report a write that worked. */
  applyWrites() {
    for (const {eventCount, ...write} of this.writes.splice(0)) {
      if (eventCount === this.eventCount) {
        Object.assign(this, write);
      } else {
        this.dropped++;
      }
    }
  },
};

export const commands = {
  setTextAndSelection: (_input, eventCount, text, from, to) =>
    nativeInput.writes.push({eventCount, text, from, to}),
};
