import { findMentions } from '../../../src/triage/actors/findMentions';

test.each([
  '@sam-dev',
  'cc @Sam-Dev.',
  '(@sam-dev)',
  '**@sam-dev**',
  '_@sam-dev_',
  '> @sam-dev',
  '<p>@sam-dev</p>',
  'First line<br>@sam-dev',
  '`code`@sam-dev',
  '“@sam-dev”',
  'Mara/@sam-dev',
])('finds the mention in %j', markdown => {
  expect(findMentions(markdown)).toEqual(['sam-dev']);
});

test.each([
  '`@sam-dev`',
  '```\n@sam-dev\n```',
  '    @sam-dev',
  '<!-- @sam-dev -->',
  'mail@sam-dev.example',
  '@sam-dev2',
  '@sam-dev-ops',
  '@sam-dev/core',
  'https://social.example/@sam-dev',
  'www.social.example/@sam-dev',
])('finds no mention of sam-dev in %j', markdown => {
  expect(findMentions(markdown)).not.toContain('sam-dev');
});
