import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/common/tabRole';
import { addUser } from '../api/records';
import { failNextRequest, getRequests } from '../api/requests';
import { addReportGroup, reportGroups } from '../api/routes/safety';
import { pressButton, pressControl } from '../support/actions';
import { buildPhoto, buildTag } from '../support/factories';
import { waitForIdleNetwork } from '../support/realtime';
import { getCurrentRoute, renderApp } from '../support/renderApp';

function renderModeration() {
  const user = addUser({ handle: 'robin', role: 'moderator' });
  return renderApp({ user, route: { name: 'Moderation' } });
}

function addReportedLook() {
  const photos = ['https://first.example/a', 'https://second.example/b'].map((url) =>
    buildPhoto({ tags: [buildTag({ url })] }),
  );
  addReportGroup({
    targetType: 'look',
    contentStatus: 'under_review',
    preview: { kind: 'look', caption: '90% off', photos },
    reportCount: 5,
  });
}

it('summarises a look with its status and link hosts', async () => {
  addReportedLook();

  await renderModeration();

  expect(await screen.findByRole('button', { name: /Look · 5 reports/ })).toHaveTextContent(
    /Auto-hidden.*90% off.*first\.example, second\.example/,
  );
  expect(await screen.findByRole(TAB_ROLE, { name: 'Open 1' })).toBeSelected();
});

it('opens every photo and link of a look, requested with the session', async () => {
  addReportedLook();
  await renderModeration();

  await pressButton(/Look · 5 reports/);

  expect(await screen.findAllByText(/^https:/)).toHaveLength(2);
  expect(screen.getByLabelText('Photo 2 of 2').props.source).toMatchObject([
    { headers: { Authorization: expect.stringMatching(/^Bearer [\w-]{36}$/) } },
  ]);
});

it('exposes the photos of a look to screen readers', async () => {
  addReportedLook();
  await renderModeration();

  await pressButton(/Look · 5 reports/);

  expect(await screen.findByLabelText('Photo 1 of 2')).toHaveProp('accessible', true);
});

it.each(['author', 'reporter'] as const)("opens the %s's profile from a report", async (role) => {
  const { author, reports } = addReportGroup();
  const user = { author, reporter: reports[0].reporter }[role];
  await renderModeration();
  await pressButton(/1 report/);

  await pressButton(new RegExp(`@${user.handle}\\b`));

  expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: user.id } });
});

it('shows a player for a voice comment', async () => {
  addReportGroup({
    preview: { kind: 'voice', audioUrl: '/media/evidence-1.m4a', durationSec: 31, waveform: null },
  });

  await renderModeration();

  expect(await screen.findByRole('button', { name: 'Play voice clip, 0:31' })).toBeOnTheScreen();
});

it('lists a dismissed report under Resolved with its moderator', async () => {
  addReportGroup();
  await renderModeration();

  await pressButton('Dismiss');
  await screen.findByText('Nothing to review');
  await pressControl(TAB_ROLE, 'Resolved');

  expect(await screen.findByText('Dismissed by @robin')).toBeOnTheScreen();
});

it.each([
  ['hide', 'Hide content', 'Hide'],
  ['suspend', 'Suspend user', 'Suspend'],
])('sends %s only after a confirmation', async (action, buttonName, confirmationName) => {
  const { targetId } = addReportGroup();
  await renderModeration();
  await pressButton(buttonName);
  await waitForIdleNetwork();
  expect(getRequests('POST /moderation/actions')).toEqual([]);

  await pressButton(confirmationName);

  await screen.findByText('Nothing to review');
  expect(getRequests('POST /moderation/actions')).toMatchObject([{ body: { targetId, action } }]);
});

it.each([
  ['Restore content', 'Content restored by @robin'],
  ['Lift suspension', 'Suspension lifted by @robin'],
])('reverses a decision with %s', async (buttonName, expectedText) => {
  addReportGroup({ availableActions: ['restore', 'unsuspend'] }, 'resolved');
  await renderModeration();
  await pressControl(TAB_ROLE, 'Resolved');

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains a conflict with another moderator and refreshes the queue', async () => {
  addReportGroup();
  await renderModeration();
  await pressButton('Hide content');
  reportGroups.clear();
  failNextRequest('POST /moderation/actions', { status: 409, code: 'moderation_conflict' });

  await pressButton('Hide');

  expect(await screen.findByText(/changed since you opened it/)).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
