import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

it.each([
  ['+1 (202) 555-0143', 'tel:+1(202)555-0143'],
  ['555;ext=1#2', 'tel:555%3Bext%3D1%232'],
])('encodes the phone number %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it.each([
  ['sam@northwind.example', 'mailto:sam@northwind.example'],
  ['sam@a.example?bcc=eli&body=Hi', 'mailto:sam@a.example%3Fbcc%3Deli%26body%3DHi'],
])('encodes the e-mail address %s', (email, expectedUrl) => {
  expect(buildEmailUrl(email)).toBe(expectedUrl);
});
