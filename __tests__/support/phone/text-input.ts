import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';

const isAndroid = Platform.OS === 'android';
// Kotlin cannot run here, so the activity is asked by its source.
const activityKeepsKeyUp =
  /isEnter\) && event\.action == KeyEvent\.ACTION_UP\) \{\s+return true/.test(
    readFileSync('android/app/src/main/java/com/timberloginventory/MainActivity.kt', 'utf8'),
  );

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
      composing: '',
      isKeyboardUp: true,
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

  tap(at = this.text.length) {
    this.moveCaret(at);
    this.events.push(['selectionChange', {selection: {start: at, end: at}}]);
  },

  /** Android's first layout wipes what was written before it. */
  layOut() {
    this.applyWrites();
    Object.assign(this, isAndroid && {text: '', from: 0, to: 0});
    this.events.push(['layout', {}]);
  },

  /** A key of a soft keyboard that sends its whole word again each time, until the text is emptied. */
  compose(key) {
    this.from -= this.text.endsWith(this.composing) ? this.composing.length : 0;
    this.insert((this.composing += key));
  },

  press(key) {
    this.isKeyboardUp &&= key !== '\n' || !isAndroid || activityKeepsKeyUp;
    return key === '\n' ? this.events.push(['submitEditing', {text: this.text}]) : this.insert(key);
  },

  /** Like iOS, it does not report a write that worked. */
  applyWrites() {
    for (const {eventCount, ...write} of this.writes.splice(0)) {
      if (eventCount === this.eventCount) {
        Object.assign(
          this,
          write,
          {text: write.text ?? this.text},
          write.text === '' && {composing: ''},
        );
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
