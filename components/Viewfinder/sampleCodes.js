// Sample codes stand in for a missing webcam in the browser. A phone has none.
export const sampleCodes = null;
