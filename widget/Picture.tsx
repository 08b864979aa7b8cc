import type { VNode } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { request } from './api';
import { dataUrlOf } from './photo';
import type { Entry } from './state';
import { text } from './texts';

/** Has its size before it loads, and opens whole in a new tab. */
export function Picture({ imageUrl, imageBase64, imageSize }: Entry): VNode {
  const [preview] = useState(imageBase64 && dataUrlOf(imageBase64));
  const [address, setAddress] = useState<string>();
  const [failed, setFailed] = useState(false);

  useLayoutEffect(() => {
    if (!imageUrl || failed) return;
    request(imageUrl)
      .then(async (response) => setAddress(URL.createObjectURL(await response.blob())))
      .catch(() => setFailed(true));
  }, [imageUrl, failed]);

  const source = address ?? preview;
  return (
    <div class="picture" style={{ aspectRatio: `${imageSize?.width}/${imageSize?.height}` }}>
      {source ? (
        <a href={address} target="_blank" rel="noreferrer">
          <img src={source} alt={text.photo} />
        </a>
      ) : (
        failed && (
          <button onClick={() => setFailed(false)}>
            {text.photo} · {text.retry}
          </button>
        )
      )}
    </div>
  );
}
