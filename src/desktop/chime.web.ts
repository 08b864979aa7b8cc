const NOTES_HZ = [784, 1047];
const NOTE_GAP_S = 0.11;
const RING_S = 0.35;
const QUIET_AFTER_S = 1;

let audio: AudioContext | undefined;
let quietUntil = 0;

/** Two soft notes. A burst of messages rings once. */
export function chime(): void {
  // A browser plays nothing before the first click or key press, and would ring late instead.
  if (!navigator.userActivation.hasBeenActive) return;

  audio ??= new AudioContext();
  if (audio.currentTime < quietUntil) return;
  quietUntil = audio.currentTime + QUIET_AFTER_S;

  for (const [index, frequency] of NOTES_HZ.entries()) {
    const start = audio.currentTime + index * NOTE_GAP_S;
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.15, start).exponentialRampToValueAtTime(0.001, start + RING_S);

    const note = new OscillatorNode(audio, { frequency });
    note.connect(volume).connect(audio.destination);
    note.start(start);
    note.stop(start + RING_S);
  }
}
