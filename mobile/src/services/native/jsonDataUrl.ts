// Hermes has this function, but React Native's types omit it.
declare function btoa(text: string): string;

const NON_ASCII_CODE_UNIT = /[\u0080-\uffff]/g;

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** `btoa` cannot encode UTF-8, so characters outside ASCII are written as JSON escape sequences. */
export function createJsonDataUrl(content: unknown): string {
  const asciiJson = JSON.stringify(content).replace(NON_ASCII_CODE_UNIT, escapeCodeUnit);
  return `data:application/json;base64,${btoa(asciiJson)}`;
}
