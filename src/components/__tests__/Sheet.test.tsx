import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, TextInput } from 'react-native';
import { renderWithProviders } from '../../test-utils';
import { finishAnimations } from '../../test-utils/finishAnimations';
import { pressButton } from '../../test-utils/pressButton';
import { waitUntilModalIsGone } from '../../test-utils/waitUntilModalIsGone';
import { Button, Sheet, Text } from '..';
import { TextBox } from '../forms/TextBox';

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
  await pressButton('Open');
  await finishAnimations();
}

describe('Sheet', () => {
  it('does not mount a sheet while its sibling is still closing', async () => {
    await openFirstSheet();

    await pressButton('Next');

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('does not mount a sheet while iOS is dismissing its sibling', async () => {
    await openFirstSheet();

    await pressButton('Next');
    await waitUntilModalIsGone();

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('mounts the next sheet once its sibling has closed', async () => {
    await openFirstSheet();

    await pressButton('Next');
    await finishAnimations();

    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).toBeNull();
  });

  it('keeps the last content during the exit animation', async () => {
    await openFirstSheet();

    await pressButton('Close');

    expect(screen.getByText('Selected: first')).toBeOnTheScreen();
  });

  it('opens again when requested during its exit animation', async () => {
    await openFirstSheet();

    await pressButton('Close');
    await pressButton('Open');
    await finishAnimations();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    await openFirstSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await finishAnimations();

    expect(screen.queryByText('First')).toBeNull();
  });

  it('closes on a press of the backdrop', async () => {
    await openFirstSheet();

    fireEvent.press(screen.getByTestId('sheet-backdrop'));
    await finishAnimations();

    expect(screen.queryByText('First')).toBeNull();
  });

  it('stays open when a press of the backdrop hides the keyboard', async () => {
    await openFirstSheet();
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    fireEvent.press(screen.getByTestId('sheet-backdrop'));
    await finishAnimations();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('focuses an autoFocus input only after it has entered', async () => {
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
    await renderWithProviders(
      <Sheet isVisible title="Branch" onClose={jest.fn()}>
        <TextBox autoFocus />
      </Sheet>,
    );
    expect(focusInput).not.toHaveBeenCalled();

    await finishAnimations();

    expect(focusInput).toHaveBeenCalledTimes(1);
  });
});
