import { useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import type { QrScannerProps } from '../../src/services';

export function QrScanner({ isActive, onScan }: QrScannerProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <form
      style={styles.viewfinder}
      onSubmit={event => {
        event.preventDefault();
        onScan(text);
        setText('');
      }}
    >
      <input
        aria-label="QR code text"
        placeholder="Paste a pass"
        disabled={!isActive}
        value={text}
        onChange={event => setText(event.target.value)}
        style={styles.input}
      />
    </form>
  );
}

const styles = {
  viewfinder: {
    position: 'absolute',
    inset: 0,
    display: 'grid',
    placeItems: 'center',
    background: 'radial-gradient(#2B2F35, #000)',
  },
  input: {
    width: 120,
    height: 44,
    border: 0,
    background: 'none',
    color: '#FFF',
    colorScheme: 'dark',
    font: '15px Roboto, sans-serif',
    textAlign: 'center',
  },
} satisfies Record<string, CSSProperties>;
