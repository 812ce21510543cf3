import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createI18n } from '@tracker/app/src/i18n/i18n.ts';
import { Cover } from '@tracker/app/src/ui/Cover.tsx';
import { SwitchRow } from '@tracker/app/src/ui/ListRow.tsx';
import { Sheet } from '@tracker/app/src/ui/Sheet.tsx';
import { TextField } from '@tracker/app/src/ui/TextField.tsx';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { emitNetworkState } from './support/network.ts';

createI18n('en');
afterEach(() => jest.useRealTimers());

describe('Sheet', () => {
  const presentModal = jest.spyOn(Modal.prototype, 'componentDidMount');
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
  const createSheet = (title) => <Sheet key={title} title={title} onClose={jest.fn()} />;

  beforeEach(() => {
    jest.useFakeTimers();
    presentModal.mockClear();
  });

  test('is presented once if the presentation succeeds', async () => {
    await render(createSheet('First'));

    await advanceTime(60_000);

    expect(presentModal).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'ios') {
    test('is presented again if UIKit ignores the presentation', async () => {
      presentModal.mockImplementationOnce(() => {});
      await render(createSheet('First'));

      await advanceTime(1_000);
      await advanceTime(60_000);

      expect(presentModal).toHaveBeenCalledTimes(2);
    });

    test('waits for the dismissal of the sheet that it replaces', async () => {
      await render(createSheet('First'));

      await screen.rerender(createSheet('Second'));

      expect(screen.queryByText('Second')).toBeNull();
      await advanceTime(100);
      expect(screen.getByText('Second')).toBeOnTheScreen();
    });
  }
});

test('a switch has a native accessibility label', async () => {
  await render(<SwitchRow title="Daily digest" value onValueChange={jest.fn()} />);

  expect(screen.getByLabelText('Daily digest')).toHaveProp('accessibilityLabel', 'Daily digest');
});

test('the error of a field is announced', async () => {
  await render(<TextField label="Title" value="" error="Enter a title." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
});

describe('Cover', () => {
  const COVER_URL = 'https://example.com/1';
  const queryImage = () => screen.container.queryAll(({ props }) => 'recyclingKey' in props)[0];
  const failImage = () => fireEvent(queryImage(), 'error', { nativeEvent: { error: 'offline' } });

  test('falls back to another size', async () => {
    const series = { title: 'Amber Gate', coverUrl: COVER_URL, sourceCoverUrl: null };
    await render(<Cover series={series} size="large" />);

    await failImage();

    expect(queryImage().props.source).toEqual([{ uri: `${COVER_URL}?size=medium` }]);
  });

  test('loads again after a reconnection', async () => {
    const series = { title: 'Amber Gate', coverUrl: null, sourceCoverUrl: COVER_URL };
    await render(<Cover series={series} />);
    await failImage();
    expect(queryImage()).toBeUndefined();

    await act(() => emitNetworkState({ isConnected: true, type: 'WIFI' }));

    expect(queryImage().props.source).toEqual([{ uri: COVER_URL }]);
  });
});
