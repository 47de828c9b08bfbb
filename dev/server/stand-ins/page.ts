const STYLE = `
  body { font: 15px/1.45 system-ui, sans-serif; color: #1F2937; max-width: 40rem; margin: 0 auto; padding: 16px }
  h1 { font-size: 22px } h2 { font-size: 18px; margin-top: 28px } a { color: #B35016 } small { color: #677080 }
  button, article { display: block; box-sizing: border-box; width: 100%; margin: 4px 0; padding: 12px 16px;
    border: 1px solid #E5E7EB; border-radius: 4px; background: none; font: inherit; text-align: left }
  button:hover, button[aria-pressed=true] { border-color: #E46A23; background: #E46A231A; cursor: pointer }`;

export function page(title: string, body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><link rel="icon" href="data:,">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${STYLE}</style><h1>${title}</h1>${body}</html>`;
}
