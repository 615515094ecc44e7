import {Image} from 'react-native';
import {sceneArtwork, type SceneName} from '../assets/artwork';

interface SceneImageProps {
  scene: SceneName;
  height: number;
}

export function SceneImage({scene, height}: SceneImageProps) {
  return (
    <Image
      aria-hidden
      source={sceneArtwork[scene]}
      resizeMode="contain"
      style={{width: '100%', height}}
    />
  );
}
