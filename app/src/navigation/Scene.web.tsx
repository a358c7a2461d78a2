import { useEffect, useRef, type CSSProperties } from 'react';
import type { SceneProps } from './Scene';

/** Keeps a covered screen laid out, so that it keeps its place, but away from the keyboard and screen readers. */
export function Scene({ shown, children }: SceneProps) {
  const scene = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (shown && !scene.current?.contains(document.activeElement)) scene.current?.focus();
  }, [shown]);

  return (
    <div ref={scene} tabIndex={-1} inert={!shown} style={shown ? style : { ...style, visibility: 'hidden' }}>
      {children}
    </div>
  );
}

const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
  colorScheme: 'light dark',
};
