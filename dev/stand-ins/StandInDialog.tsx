import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface StandInDialogProps {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Takes the position of a system dialog in the preview. */
export function StandInDialog(props: StandInDialogProps): ReactElement {
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <div style={styles.backdrop}>
        <form
          aria-label={props.title}
          style={styles.dialog}
          onSubmit={event => {
            event.preventDefault();
            props.onConfirm();
          }}
        >
          <strong>{props.title}</strong>
          {props.children}
          <div style={styles.actions}>
            <button
              type="button"
              style={styles.button}
              onClick={props.onCancel}
            >
              Cancel
            </button>
            <button type="submit" style={styles.button}>
              {props.confirmLabel}
            </button>
          </div>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: {
    flex: 1,
    display: 'grid',
    placeItems: 'center',
    background: '#000A',
  },
  dialog: {
    display: 'grid',
    gap: 16,
    width: 260,
    padding: 24,
    borderRadius: 24,
    background: '#24272C',
    color: '#FFF',
    colorScheme: 'dark',
    font: '17px Roboto, sans-serif',
  },
  actions: { display: 'flex', justifyContent: 'flex-end' },
  button: {
    minHeight: 44,
    padding: '0 12px',
    border: 0,
    background: 'none',
    color: '#8DC28A',
    font: '500 15px Roboto, sans-serif',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
