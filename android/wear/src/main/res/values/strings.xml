<resources>
  <string name="nearby">Nearby</string>
  <string name="searching">Finding you…</string>
  <string name="searching_hint">This is quickest outdoors.</string>
  <string name="no_location">Enable location on watch</string>
  <string name="no_location_hint">Spoonmark needs it to find your favourites nearby.</string>
  <string name="settings">Settings</string>
  <string name="no_favourites">No favourites yet</string>
  <string name="no_favourites_hint">Heart a place or give it 4 stars in Spoonmark on your phone.</string>
  <string name="none_nearby">No favourites nearby</string>
  <string name="none_nearby_hint">None within %1$s. Widen the radius in Spoonmark on your phone.</string>
  <string name="not_rated">Not rated</string>
  <string name="stars">%1$s stars</string>
  <string name="best_dish">Best dish</string>
  <string name="directions">Directions</string>
  <string name="no_maps_app">No maps app answered. Install one to get directions.</string>
</resources>
