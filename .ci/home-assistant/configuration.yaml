# default_config is omitted because it starts integrations that need the internet.
demo:

scene:
  - name: Movie
    entities:
      light.ceiling_lights: 'off'

script:
  good_night:
    sequence:
      - action: light.turn_off
        target:
          entity_id: light.kitchen_lights
