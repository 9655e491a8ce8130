import { useEffect, useState } from 'react';

const NOTES_HZ = [988, 740, 988, 740];
const NOTE_SECONDS = 0.22;
const LOOP_SECONDS = 2.5;
const VOLUME = 0.4;

/** A chime and the pause after it. The sound loops by itself, since a hidden tab's timers are slowed. */
function composeChime(audio: AudioContext): AudioBuffer {
  const { sampleRate } = audio;
  const chime = audio.createBuffer(1, LOOP_SECONDS * sampleRate, sampleRate);
  const samples = Float32Array.from({ length: chime.length }, (_, index) => {
    const seconds = index / sampleRate;
    const notesPlayed = seconds / NOTE_SECONDS;
    const hertz = NOTES_HZ[Math.floor(notesPlayed)] ?? 0;
    const fade = 1 - (notesPlayed % 1);
    return VOLUME * fade * Math.sin(2 * Math.PI * hertz * seconds);
  });
  chime.copyToChannel(samples, 0);
  return chime;
}

/** Sounds for as long as `isOn`. A browser keeps a page muted until someone has clicked or typed. */
export function useSiren(isOn: boolean): { isMuted: boolean } {
  const [audio] = useState(() => new AudioContext());
  const [state, setState] = useState(audio.state);

  useEffect(() => {
    const unmounted = new AbortController();
    const until = { signal: unmounted.signal };
    const unmute = () => void audio.resume().then(() => setState(audio.state));
    audio.addEventListener('statechange', () => setState(audio.state), until);
    addEventListener('click', unmute, until);
    addEventListener('keydown', unmute, until);
    unmute();
    return () => unmounted.abort();
  }, [audio]);

  useEffect(() => {
    if (!isOn) return;
    const siren = new AudioBufferSourceNode(audio, { buffer: composeChime(audio), loop: true });
    siren.connect(audio.destination);
    siren.start();
    return () => siren.stop();
  }, [audio, isOn]);

  return { isMuted: state !== 'running' };
}
