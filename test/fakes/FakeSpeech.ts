/** Speaks until a test calls `finishUtterance` or `failUtterance`. */
export class FakeSpeech {
  utterances = [];
  pending = null;

  speakText(text, language, rate) {
    this.utterances.push({ text, language, rate });
    return new Promise((resolve, reject) => {
      this.pending = { resolve, reject };
    });
  }

  async stopSpeaking() {
    this.pending?.resolve('stopped');
  }

  finishUtterance() {
    this.pending.resolve('done');
  }

  failUtterance() {
    this.pending.reject(new Error('No speech engine'));
  }
}
