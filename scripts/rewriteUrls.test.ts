import { execFileSync } from 'node:child_process';

function runScript(input) {
  return execFileSync('npm', ['run', '--silent', 'rewrite-urls'], { input, encoding: 'utf8' });
}

it('writes one result per line, in order', () => {
  const input = 'https://shop.example/item?id=5&utm_source=mail&fbclid=abc\nhttps://a.example/\n';
  expect(runScript(input)).toBe('https://shop.example/item?id=5\nhttps://a.example/\n');
});

it('returns a line that is not a URL unchanged', () => {
  expect(runScript(' hello \n\nftp://a.example/?utm_source=x\n')).toBe(
    ' hello \n\nftp://a.example/?utm_source=x\n',
  );
});

it('accepts CRLF and a last line without a line ending', () => {
  expect(runScript('https://a.example/?utm_source=x\r\nhttps://b.example/?utm_source=x')).toBe(
    'https://a.example/\nhttps://b.example/\n',
  );
});
