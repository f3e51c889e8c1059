import { StackActions, useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, Modal, TextInput } from 'react-native';
import { renderWithProviders } from '../../test-utils';
import { finishAnimations } from '../../test-utils/finishAnimations';
import {
  ActionMenuSheet,
  Button,
  ConfirmSheet,
  FormSheet,
  Sheet,
  Text,
  TextBox,
} from '..';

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

/** Stops at the first frame in which no modal covers the screen. */
async function waitUntilModalIsGone() {
  while (screen.UNSAFE_queryByType(Modal)?.props.visible) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
}

describe('Sheet', () => {
  it('does not mount a sheet while its sibling is still closing', async () => {
    await openFirstSheet();

    pressButton('Next');

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('does not mount a sheet while iOS is dismissing its sibling', async () => {
    await openFirstSheet();

    pressButton('Next');
    await waitUntilModalIsGone();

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

  it('closes when another screen opens', async () => {
    const onClose = jest.fn();
    function SheetWithLink() {
      const navigation = useNavigation();
      const pushScreen = () =>
        navigation.dispatch(StackActions.push('ScreenUnderTest'));
      return (
        <Sheet isVisible title="Due" onClose={onClose}>
          <Button label="Leave" onPress={pushScreen} />
        </Sheet>
      );
    }
    await renderWithProviders(<SheetWithLink />);

    pressButton('Leave');

    expect(onClose).toHaveBeenCalledTimes(1);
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

describe('FormSheet', () => {
  function FormSheetOpener() {
    const form = useForm();
    const [isMounted, setIsMounted] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsMounted(true)} />
        {isMounted && (
          <FormSheet
            form={form}
            title="Refund"
            submitLabel="Save"
            onSubmit={async () => true}
            onClose={() => setIsMounted(false)}
          />
        )}
      </>
    );
  }

  it('opens again on the first press that reaches the screen', async () => {
    await renderWithProviders(<FormSheetOpener />);
    pressButton('Open');
    await finishAnimations();
    pressButton('Close');
    await waitUntilModalIsGone();

    pressButton('Open');
    await finishAnimations();

    expect(screen.getByText('Refund')).toBeOnTheScreen();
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

  it('runs the action only after iOS has dismissed the sheet', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<Menu onPress={onPress} />);
    await finishAnimations();

    pressButton('Take photo');
    await waitUntilModalIsGone();
    expect(onPress).not.toHaveBeenCalled();
    await finishAnimations();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
