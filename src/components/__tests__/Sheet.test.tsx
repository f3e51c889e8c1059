import { act, fireEvent, screen } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderWithProviders } from '../../test-utils';
import { ActionMenuSheet, Button, ConfirmSheet, Sheet, Text } from '..';

async function finishAnimations() {
  for (let step = 0; step < 3; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function SiblingSheets() {
  const [name, setName] = useState<string | null>(null);
  return (
    <>
      <Button label="Open" onPress={() => setName('first')} />
      <Sheet
        title="First"
        isVisible={name === 'first'}
        onClose={() => setName(null)}
      >
        <Text>{`Selected: ${name}`}</Text>
        <Button label="Next" onPress={() => setName('second')} />
      </Sheet>
      <Sheet
        title="Second"
        isVisible={name === 'second'}
        onClose={() => setName(null)}
      />
    </>
  );
}

async function openFirstSheet() {
  await renderWithProviders(<SiblingSheets />);
  pressButton('Open');
  await finishAnimations();
}

describe('Sheet', () => {
  it('does not mount a sheet while its sibling is still closing', async () => {
    await openFirstSheet();

    pressButton('Next');

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('mounts the next sheet once its sibling has closed', async () => {
    await openFirstSheet();

    pressButton('Next');
    await finishAnimations();

    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).toBeNull();
  });

  it('keeps the last content during the exit animation', async () => {
    await openFirstSheet();

    pressButton('Close');

    expect(screen.getByText('Selected: first')).toBeOnTheScreen();
  });

  it('opens again when requested during its exit animation', async () => {
    await openFirstSheet();

    pressButton('Close');
    pressButton('Open');
    await finishAnimations();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    await openFirstSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await finishAnimations();

    expect(screen.queryByText('First')).toBeNull();
  });
});

describe('ConfirmSheet', () => {
  it('ignores the back button while its action is running', async () => {
    const onClose = jest.fn();
    await renderWithProviders(
      <ConfirmSheet
        isVisible
        isLoading
        title="Refund?"
        confirmLabel="Refund"
        onConfirm={jest.fn()}
        onClose={onClose}
      />,
    );

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('ActionMenuSheet', () => {
  function Menu({ onPress }: { onPress: () => void }) {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionMenuSheet
        title="Photo"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[{ label: 'Take photo', icon: Camera, onPress }]}
      />
    );
  }

  it('runs the action only after the sheet has closed', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<Menu onPress={onPress} />);
    await finishAnimations();

    pressButton('Take photo');
    expect(onPress).not.toHaveBeenCalled();
    await finishAnimations();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
