import { act, render } from '@testing-library/react-native';

import { connect, PdfHostView } from '../connection';

const mockViews = [];

jest.mock('../host/PdfWebView', () => {
  const { useState } = jest.requireActual('react');
  return function PdfWebView(props) {
    useState(() => mockViews.push(props));
    return null;
  };
});

test('when Android ends the web view, waiting calls fail and a new view takes the next', async () => {
  const onStopped = jest.fn();
  const send = connect(() => {}, onStopped);
  render(<PdfHostView />);
  await mockViews[0].started();
  send({ id: 1 });

  act(() => mockViews[0].dom.onRenderProcessGone());
  await mockViews[1].started();
  expect(onStopped).toHaveBeenCalledTimes(1);
  send({ id: 2 });
  expect(JSON.parse(await mockViews[1].nextRequest())).toEqual({ id: 2 });
});
