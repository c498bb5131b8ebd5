import { format } from 'node:util';

// Whether React warns of a missing act() depends on timing, so that is printed but fails no test.
const ACT_WARNING = /not wrapped in act/;

const logged = [];
const print = console.error;

// A test that expects an error replaces this, with `jest.spyOn(console, 'error')`.
console.error = (...parts) => {
  const message = format(...parts);
  if (!ACT_WARNING.test(message)) logged.push(message);
  print(...parts);
};

afterEach(() => {
  const [message] = logged.splice(0);
  if (message) throw new Error(`The test logged an error: ${message}`);
});
