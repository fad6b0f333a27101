import { Problem } from '../problem';

const MESSAGES = {
  page_address: 'Only http and https addresses without a login can be read.',
  page_private:
    "The page is on a private network. The server's owner can allow it in FETCH_ALLOW.",
  page_unreachable: "The site couldn't be reached.",
  page_slow: 'The page took too long to load.',
  page_redirects: 'The page redirects too many times.',
  page_robots: "The site's robots.txt asks programs not to read this page.",
  page_format: 'The address leads to neither a web page nor a PDF.',
  page_large: 'The PDF is larger than 25 MB.',
  page_malformed: 'The page is too malformed to read.',
  page_empty:
    'The page has no text to read. It may be a scan, or need a login or JavaScript.',
};

export function pageProblem(code: keyof typeof MESSAGES): Problem {
  return new Problem(code, MESSAGES[code]);
}

export function statusProblem(status: number): Problem {
  return new Problem('page_status', `${meaningOf(status)} (error ${status}).`);
}

function meaningOf(status: number): string {
  if (status === 404 || status === 410) {
    return "The page doesn't exist";
  }
  return status < 500 ? 'The site refused to be read' : 'The site has a fault';
}
