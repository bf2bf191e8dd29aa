import FaceDetection from '@react-native-ml-kit/face-detection';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { createRef } from 'react';
import { nativeCamera, NativeCameraView } from './camera';

const FRAME = { left: 400, top: 500, width: 200, height: 250 };
const EXIF = { ISOSpeedRatings: [50], FNumber: 1.6, ExposureTime: 0.002 };
const mockFiles = new Map();
const mockTakePicture = jest.fn();
const cropImage = jest.fn();
const unreleasedObjects = new Set();

jest.mock('@react-native-ml-kit/face-detection', () => ({ detect: jest.fn() }));
jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
    CameraView: function CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }), []);
      return createElement('View', { ...props, testID: 'camera' });
    },
  };
});
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { bytes: async () => mockFiles.get(uri), delete: () => mockFiles.delete(uri) };
  },
}));

function createSharedObject(methods) {
  const sharedObject = { ...methods, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** Saves a file that is named after its width, and fails for a source that does not exist. */
function createManipulatorContext(sourceUri) {
  let width;
  async function saveAsync() {
    const uri = `${width}.jpg`;
    mockFiles.set(uri, encode({ width, height: 1, data: new Uint8Array(4 * width) }).data);
    return { uri, width, height: width };
  }
  return createSharedObject({
    crop: cropImage.mockReturnThis(),
    resize(size) {
      width = size.width;
      return this;
    },
    async renderAsync() {
      if (!mockFiles.get(sourceUri)) throw new Error('Could not load the image');
      return createSharedObject({ saveAsync });
    },
  });
}

function renderCamera(onError) {
  const stillCameraRef = createRef();
  render(<NativeCameraView stillCameraRef={stillCameraRef} onError={onError} />);
  return stillCameraRef;
}

function captureStill() {
  const stillCameraRef = renderCamera();
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  return stillCameraRef.current.captureStill();
}

beforeEach(() => {
  unreleasedObjects.clear();
  mockFiles.clear();
  mockFiles.set('still.jpg', Uint8Array.of(1));
  mockTakePicture.mockResolvedValue({ uri: 'still.jpg', exif: EXIF });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  FaceDetection.detect.mockResolvedValue([{ frame: FRAME }]);
});

describe('permission', () => {
  it.each([true, false])('reports a request with granted = %s', async (granted) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

    expect(await nativeCamera.requestPermission()).toBe(granted);
  });

  it.each([true, false])('reports a check with granted = %s', async (granted) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });

    expect(await nativeCamera.hasPermission()).toBe(granted);
  });
});

describe('the view', () => {
  it('offers no stills before the camera is ready', () => {
    expect(renderCamera().current).toBeNull();
  });

  it('reports a camera that does not start', () => {
    const onError = jest.fn();
    renderCamera(onError);

    fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera in use' });

    expect(onError).toHaveBeenCalledWith('Camera in use');
  });
});

describe('captureStill', () => {
  it('asks for a silent still with its tags', async () => {
    await captureStill();

    expect(mockTakePicture).toHaveBeenCalledWith({ exif: true, shutterSound: false });
  });

  it('returns small decoded images with the tags', async () => {
    expect(await captureStill()).toMatchObject({
      size: { width: 1280 },
      thumbnail: { width: 48 },
      faceImage: { width: 96 },
      exif: EXIF,
    });
  });

  it('detects faces in the upright copy', async () => {
    await captureStill();

    expect(FaceDetection.detect).toHaveBeenCalledWith(
      '1280.jpg',
      expect.objectContaining({ landmarkMode: 'all' }),
    );
  });

  it('crops the face', async () => {
    await captureStill();

    expect(cropImage).toHaveBeenCalledWith({ originX: 400, originY: 500, width: 200, height: 250 });
  });

  it('does not crop beyond the image, which throws on Android', async () => {
    FaceDetection.detect.mockResolvedValue([{ frame: { ...FRAME, left: -20 } }]);

    expect((await captureStill()).faceImage).toBeNull();
  });

  it('orders the cheeks as the image shows them', async () => {
    const landmarks = {
      leftCheek: { position: { x: 560, y: 650 } },
      rightCheek: { position: { x: 460, y: 625 } },
    };
    FaceDetection.detect.mockResolvedValue([{ frame: FRAME, landmarks }]);

    expect((await captureStill()).faces[0].cheeks).toEqual({
      left: { x: 0.3, y: 0.5 },
      right: { x: 0.8, y: 0.6 },
    });
  });

  it('ignores a single cheek', async () => {
    const landmarks = { leftCheek: { position: { x: 560, y: 650 } } };
    FaceDetection.detect.mockResolvedValue([{ frame: FRAME, landmarks }]);

    expect((await captureStill()).faces[0].cheeks).toBeUndefined();
  });

  it.each([
    [20, 20],
    [undefined, 0],
  ])('maps a rotationY of %s to a yaw of %d°', async (rotationY, expectedDeg) => {
    FaceDetection.detect.mockResolvedValue([{ frame: FRAME, rotationY }]);

    expect((await captureStill()).faces[0].yawDeg).toBe(expectedDeg);
  });

  it('leaves no file', async () => {
    await captureStill();

    expect([...mockFiles.keys()]).toEqual([]);
  });

  it('releases every bitmap', async () => {
    await captureStill();

    expect(unreleasedObjects.size).toBe(0);
  });
});

describe.each([
  [
    'detection fails',
    () => FaceDetection.detect.mockRejectedValue(new Error('Face detection failed')),
    'Face detection failed',
  ],
  ['the still is unreadable', () => mockFiles.set('still.jpg', null), 'Could not load the image'],
])('captureStill when %s', (_case, arrangeFailure, expectedMessage) => {
  beforeEach(() => {
    arrangeFailure();
  });

  it('rejects with the cause', async () => {
    await expect(captureStill()).rejects.toThrow(expectedMessage);
  });

  it('leaves no file', async () => {
    await Promise.allSettled([captureStill()]);

    expect([...mockFiles.keys()]).toEqual([]);
  });
});
