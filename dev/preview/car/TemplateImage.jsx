export function TemplateImage({ image }) {
  return <img alt="" src={image.image.uri} />
}
