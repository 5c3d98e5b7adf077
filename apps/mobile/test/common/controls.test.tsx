import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateField';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { renderScreen } from '../support/render';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

function Editor() {
  const [text, setText] = useState('');
  const leave = useDiscardGuard(text !== '');
  return (
    <Screen title="Editor" footer={<Button label="Save" onPress={() => leave()} />}>
      <TextField label="Note" value={text} onChangeText={setText} />
    </Screen>
  );
}

test('typed text is not lost without a question', async () => {
  const { currentRoute } = await renderScreen(Editor);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Pond dipping');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pond dipping');
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(currentRoute()?.name).toBe('Start'));
});

test('a saved form is left without a question', async () => {
  const { currentRoute } = await renderScreen(Editor);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Pond dipping');
  await press('Save');
  await waitFor(() => expect(currentRoute()?.name).toBe('Start'));
});

test('a sheet with typed text asks once before closing', async () => {
  const onClose = jest.fn();
  await renderScreen(() => (
    <Sheet visible dirty title="Task" onClose={onClose}>
      <Text>Body</Text>
    </Sheet>
  ));
  await press('Close');
  expect(await screen.findAllByText('Discard your changes?')).toHaveLength(1);
  expect(onClose).not.toHaveBeenCalled();
  await press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a date is read in UK order, spelt out, and tidied on leaving the field', async () => {
  await renderScreen(function Dated() {
    const [day, setDay] = useState('');
    return <DateField label="Day" value={day} onChange={setDay} />;
  });
  const field = screen.getByLabelText('Day');
  fireEvent.changeText(field, '3.4.19');
  expect(field).toHaveDisplayValue('3.4.19');
  expect(screen.getByText('3 Apr 2019')).toBeOnTheScreen();
  fireEvent(field, 'blur');
  expect(field).toHaveDisplayValue('03/04/2019');
});

test('a toast can undo', async () => {
  const onUndo = jest.fn();
  await renderScreen(() => <Button label="Go" onPress={() => showToast('Deleted', { onUndo })} />);
  await press('Go');
  await press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a failed query offers to try again', async () => {
  const query = { data: undefined, error: new Error('No'), refetch: jest.fn() };
  await renderScreen(() => <QueryView query={query}>{() => null}</QueryView>);
  await press('Try again');
  expect(query.refetch).toHaveBeenCalledTimes(1);
});
