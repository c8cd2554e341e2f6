import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { AccessibilityInfo, Dimensions } from 'react-native';

import type { ColorScheme } from '@/constants/tokens';

import { DocumentInput } from './document-input';
import { FieldError } from './field';
import { Slider } from './slider';
import { TextInput } from './text-input';
import { ThemeScope } from './theme-scope';

const INITIAL_WINDOW = Dimensions.get('window');

function setFontScale(fontScale: number) {
  act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, fontScale } }));
}

function TextInputHarness() {
  const [text, setText] = useState('Opening');
  return <TextInput aria-label="Text" value={text} onChangeText={setText} />;
}

function DocumentInputHarness() {
  const [text, setText] = useState('Opening');
  return (
    <DocumentInput
      ref={createRef()}
      label="Text"
      placeholder=""
      getText={() => text}
      onChangeText={setText}
    />
  );
}

function getInput() {
  return screen.getByLabelText('Text');
}

beforeEach(() => setFontScale(1));

// The native view reverts to `defaultValue`, so that prop is the text that the user would see.
describe.each([
  ['TextInput', TextInputHarness],
  ['DocumentInput', DocumentInputHarness],
])('%s', (_name, Harness) => {
  const createTree = (scheme: ColorScheme) => (
    <ThemeScope scheme={scheme}>
      <Harness />
    </ThemeScope>
  );

  beforeEach(() => {
    render(createTree('light'));
    fireEvent.changeText(getInput(), 'Edited');
  });

  it('does not write typed text back to the native input', () => {
    expect(getInput()).toHaveProp('defaultValue', 'Opening');
  });

  it('keeps typed text when the colour scheme changes', () => {
    screen.rerender(createTree('dark'));

    expect(getInput()).toHaveProp('defaultValue', 'Edited');
  });

  it('keeps typed text when the font scale changes', () => {
    setFontScale(1.5);

    expect(getInput()).toHaveProp('defaultValue', 'Edited');
  });
});

describe('a remounted TextInput', () => {
  const createInput = (value: string) => (
    <TextInput autoFocus aria-label="Text" value={value} onChangeText={jest.fn()} />
  );

  beforeEach(() => {
    render(createInput('Opening'));
    fireEvent(getInput(), 'focus');
  });

  it('takes over the focus', () => {
    screen.rerender(createInput('Replaced'));

    expect(getInput()).toHaveProp('autoFocus', true);
  });

  it('does not take the focus back from another input', () => {
    fireEvent(getInput(), 'blur');

    screen.rerender(createInput('Replaced'));

    expect(getInput()).toHaveProp('autoFocus', false);
  });
});

test('FieldError announces its message', async () => {
  // Asynchronous, because the Android icon updates its state once its font has loaded.
  await renderAsync(<FieldError message="Enter a title." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a title.');
});

test('Slider passes its value to the native view', () => {
  render(
    <Slider
      label="Rating"
      value={7.5}
      valueLabel="7.5 out of 10"
      max={10}
      step={0.5}
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Rating')).toHaveProp('accessibilityValue', {
    min: 0,
    max: 10,
    now: 8,
    text: '7.5 out of 10',
  });
});
