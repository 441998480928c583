export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="22" fill="#24483A"/>
  <path d="M26 45h42v10a21 21 0 0 1-42 0Z" fill="#F4EBD3"/>
  <path d="M68 49h4a7 7 0 0 1 0 14h-7M38 26v9M47 22v13M56 26v9" fill="none" stroke="#F4EBD3" stroke-width="4.5" stroke-linecap="round"/>
</svg>`;

export const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200" viewBox="0 0 150 50">
  <path d="M4 38C14 10 24 0 22 14S14 44 24 30s14-20 12-6 4 8 10 0 2 12 10 4 6-4 8 0 8-2 12-4M84 40c4-16 10-36 14-32s-14 22-12 22 14-8 16-4 4 6 10 0 4 8 12 2 14-4 22-6M40 47c24-4 50-4 76-3"
    fill="none" stroke="#1B1813" stroke-width="1.8" stroke-linecap="round"/>
</svg>`;
