export type Access = 'granted' | 'refused' | 'unasked';
export type CameraAccess = Access | 'missing';
export type LocationAccess = Access | 'approximate' | 'off';
