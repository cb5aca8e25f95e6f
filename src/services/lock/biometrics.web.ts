export const biometricsProblem = async (): Promise<string | null> => 'This needs the phone app.';

export const passesBiometrics = async (_promptMessage: string): Promise<boolean> => false;
