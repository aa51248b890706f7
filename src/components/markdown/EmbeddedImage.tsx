import ImageDown from 'lucide-react-native/icons/image-down';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { ImageDescription } from '../../markdown/nodes';
import { getWebHost, isHostedByGitHub, resolveUrl } from '../../markdown/urls';
import { MIN_TOUCH_SIZE, space, usePalette } from '../../theme';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';
import { RepositoryUrlContext } from './RepositoryUrlContext';
import { ScaledImage } from './ScaledImage';
import { useOpenHref } from './useOpenHref';

interface EmbeddedImageProps {
  image: ImageDescription;
  /** The target of the link around the image. */
  href?: string;
}

/**
 * An image that GitHub does not host loads only on tap, because the request tells its host that the
 * user is reading. An image that cannot load becomes a link.
 */
export function EmbeddedImage({ image, href }: EmbeddedImageProps): ReactElement {
  const { t } = useTranslation('markdown');
  const { isDark } = usePalette();
  const { webUrl } = useServices().githubConfig;
  const repositoryUrl = useContext(RepositoryUrlContext);
  const openHref = useOpenHref();
  // Both states hold a URL, because a theme change can select another source.
  const [approvedUrl, setApprovedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();

  const url = resolveUrl((isDark && image.darkSrc) || image.src, repositoryUrl);
  const host = getWebHost(url);
  const name = image.alt || t('image.untitled');
  const openTarget = (): void => openHref(href ?? url);

  if (host === null || url === failedUrl) {
    return (
      <Touchable role="link" aria-label={name} onPress={openTarget} style={styles.chipButton}>
        <Chip icon={ImageOff} color="blue" label={name} />
      </Touchable>
    );
  }
  if (url !== approvedUrl && !isHostedByGitHub(url, webUrl)) {
    return (
      <Touchable
        aria-label={t(image.alt ? 'image.loadNamedFrom' : 'image.loadFrom', { name, host })}
        onPress={() => setApprovedUrl(url)}
        style={styles.chipButton}
      >
        <Chip icon={ImageDown} label={image.alt || t('image.load')} />
      </Touchable>
    );
  }
  return (
    <ScaledImage
      url={url}
      name={name}
      statedSize={image}
      onPress={openTarget}
      onError={() => setFailedUrl(url)}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding height to a line or a table row.
  chipButton: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -space[8],
    justifyContent: 'center',
  },
});
