import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CameraTrouble, ViewfinderProps } from './Viewfinder';

const BETWEEN_READS_MS = 120;

/** Reads codes until the signal says to stop, or gives the reason why it cannot. */
async function watch(
  video: HTMLVideoElement,
  onRead: (text: string) => void,
  signal: AbortSignal,
): Promise<CameraTrouble | undefined> {
  if (!isSecureContext) return 'insecure';
  let stream: MediaStream | undefined;
  try {
    // An IMEI's bars are too fine for the default 640 pixels.
    stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } });
    video.srcObject = stream;
    const decode = await import('./barcode-decoder').then(({ loadDecoder }) => loadDecoder()).catch(() => null);
    if (!decode) return 'noDecoder';
    while (!signal.aborted) {
      const text = await decode(video);
      if (text && !signal.aborted) onRead(text);
      await new Promise((resume) => setTimeout(resume, BETWEEN_READS_MS));
    }
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
  } finally {
    for (const track of stream?.getTracks() ?? []) track.stop();
  }
}

export default function Viewfinder({ onRead, onTrouble }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const report = useEffectEvent(onTrouble);
  useEffect(() => {
    const stop = new AbortController();
    void watch(video.current as HTMLVideoElement, (text) => read(text), stop.signal).then(
      (trouble) => trouble && report(trouble),
    );
    return () => stop.abort();
  }, []);
  return <video ref={video} aria-hidden autoPlay muted playsInline className="h-full w-full object-cover" />;
}
